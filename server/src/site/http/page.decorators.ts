import {
  applyDecorators,
  Controller,
  createParamDecorator,
  type ExecutionContext,
  Header,
} from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { Request } from 'express';
import { Public } from '../../common/access/access.decorators.js';

/** The fields of a query string or an HTML form. */
export type TextFields = Partial<Record<string, string>>;

/** A controller of guest pages: public, and not part of the OpenAPI document. */
export function PageController(path: string = ''): ClassDecorator {
  return applyDecorators(Controller(path), Public(), ApiExcludeController());
}

/** Keeps a response out of caches and search engines. */
export function PrivatePage(): MethodDecorator {
  return applyDecorators(
    Header('Cache-Control', 'no-store'),
    Header('X-Robots-Tag', 'noindex, nofollow'),
  );
}

/** Drops repeated and non-text fields, and the NUL characters that PostgreSQL rejects. */
function pickTextFields(source: object | undefined): TextFields {
  return Object.fromEntries(
    Object.entries(source ?? {}).flatMap(([name, value]: [string, unknown]) =>
      typeof value === 'string' ? [[name, value.replaceAll('\0', '')]] : [],
    ),
  );
}

/** Unlike a query DTO, this accepts unknown fields: shared links carry tracking parameters. */
export const QueryFields = createParamDecorator((_data: unknown, context: ExecutionContext) =>
  pickTextFields(context.switchToHttp().getRequest<Request>().query),
);

/** Unlike a body DTO, this never fails, so a page can show invalid input again. */
export const FormFields = createParamDecorator((_data: unknown, context: ExecutionContext) =>
  pickTextFields(context.switchToHttp().getRequest<{ body?: object }>().body),
);
