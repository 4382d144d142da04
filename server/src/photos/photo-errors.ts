import { HttpStatus } from '@nestjs/common';
import { ApiError, BadRequestError } from '../common/errors/api-error.js';

export class InvalidImageError extends BadRequestError {
  constructor() {
    super('INVALID_IMAGE', 'file must be a complete JPEG, PNG or WebP image');
  }
}

export class PhotoTooLargeError extends ApiError {
  constructor(limit: string) {
    super(HttpStatus.PAYLOAD_TOO_LARGE, 'PHOTO_TOO_LARGE', `file exceeds the limit of ${limit}`);
  }
}
