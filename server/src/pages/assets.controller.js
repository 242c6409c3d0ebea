import { readFile } from 'node:fs/promises';
import { Bind, Controller, Get, Param, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { notFound } from '../common/api-error.js';
import { Allow, Callers } from '../common/endpoint.js';

const asset = (specifier, type) => ({ file: new URL(import.meta.resolve(specifier)), type });

const ASSETS = new Map([
  ['pages.css', asset('./assets/pages.css', 'text/css; charset=utf-8')],
  ['logo.svg', asset('./assets/logo.svg', 'image/svg+xml')],
  [
    'manrope.woff2',
    asset('@fontsource-variable/manrope/files/manrope-latin-wght-normal.woff2', 'font/woff2'),
  ],
]);

@Controller('assets')
@ApiExcludeController()
export class AssetsController {
  @Get(':name')
  @Allow(Callers.anyone)
  @Bind(Param('name'), Res())
  async read(name, reply) {
    if (!ASSETS.has(name)) throw notFound('file');
    const { file, type } = ASSETS.get(name);
    const bytes = await readFile(file);
    reply.type(type).header('Cache-Control', 'public, max-age=3600').send(bytes);
  }
}
