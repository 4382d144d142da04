import {
  applyDecorators,
  type CallHandler,
  type ExecutionContext,
  FileTypeValidator,
  ParseFilePipe,
  PayloadTooLargeException,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { Observable } from 'rxjs';
import { BadRequestError } from '../common/errors/api-error.js';
import { PhotoUploadDto } from './dto/save-photo.dto.js';
import { InvalidImageError, PhotoTooLargeError } from './photo-errors.js';

const MAX_MEGABYTES = 20;
const LIMITS = { fileSize: MAX_MEGABYTES * 1024 * 1024, files: 1, fields: 10, fieldSize: 100 };

/** Nest's own interceptor omits the size limit from its error, and lets some parse errors be 500s. */
class PhotoFileInterceptor extends FileInterceptor('file', { limits: LIMITS }) {
  override async intercept(
    context: ExecutionContext,
    next: CallHandler,
  ): Promise<Observable<unknown>> {
    try {
      return await super.intercept(context, next);
    } catch (error) {
      if (error instanceof PayloadTooLargeException)
        throw new PhotoTooLargeError(`${MAX_MEGABYTES} MB`);
      throw new BadRequestError(
        'VALIDATION_FAILED',
        `Invalid multipart body: ${(error as Error).message}`,
      );
    }
  }
}

/** The route takes a multipart body with one file, in the field `file`. */
export function AcceptPhotoUpload(): MethodDecorator {
  return applyDecorators(
    UseInterceptors(new PhotoFileInterceptor()),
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
