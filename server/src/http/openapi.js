import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

const info = new DocumentBuilder()
  .setTitle('Postlark API')
  .setDescription('Sends transactional email, and serves the Postlark app. Days and months are UTC’s.')
  .setVersion('1')
  .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'An API key, or a user’s access token' })
  .build();

/** Serves `/openapi.json`, made from the schemas that the routes declare. */
export function serveOpenApi(app) {
  const document = () => SwaggerModule.createDocument(app, info);
  SwaggerModule.setup('openapi', app, document, {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
