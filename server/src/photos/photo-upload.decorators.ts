import {
  applyDecorators,
  FileTypeValidator,
  type NestInterceptor,
  ParseFilePipe,
  PayloadTooLargeException,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { catchError } from 'rxjs';
import { PhotoUploadDto } from './dto/save-photo.dto.js';
import { InvalidImageError, PhotoTooLargeError } from './photo-errors.js';

const MAX_MEGABYTES = 20;

/** multer's own error for an oversized file does not name the limit. */
const sizeErrorInterceptor: NestInterceptor = {
  intercept: (_context, next) =>
    next.handle().pipe(
      catchError((error: unknown) => {
        if (error instanceof PayloadTooLargeException) {
          throw new PhotoTooLargeError(`${MAX_MEGABYTES} MB`);
        }
        throw error;
      }),
    ),
};

/** The route takes a multipart body with one file, in the field `file`. */
export function AcceptPhotoUpload(): MethodDecorator {
  const limits = { fileSize: MAX_MEGABYTES * 1024 * 1024, files: 1, fields: 10, fieldSize: 100 };
  return applyDecorators(
    UseInterceptors(sizeErrorInterceptor, FileInterceptor('file', { limits })),
    ApiConsumes('multipart/form-data'),
    ApiBody({ type: PhotoUploadDto }),
  );
}

/** Checks the file's magic number, so that sharp's SVG and TIFF decoders never see an upload. */
export function UploadedPhoto(): ParameterDecorator {
  return UploadedFile(
    new ParseFilePipe({
      validators: [new FileTypeValidator({ fileType: /^image\/(jpeg|png|webp)$/ })],
      exceptionFactory: (): InvalidImageError => new InvalidImageError(),
    }),
  );
}
