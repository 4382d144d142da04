import { Get, Header } from '@nestjs/common';
import { PageController } from '../http/page.decorators.js';
import { STYLESHEET } from './stylesheet.js';

@PageController('assets')
export class StylesheetController {
  @Get('site.css')
  @Header('Content-Type', 'text/css')
  @Header('Cache-Control', 'public, max-age=31536000, immutable')
  getStylesheet(): string {
    return STYLESHEET;
  }
}
