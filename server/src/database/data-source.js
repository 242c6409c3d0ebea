import { DefaultNamingStrategy } from 'typeorm';

class SnakeCaseColumns extends DefaultNamingStrategy {
  columnName(propertyName) {
    return propertyName.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
  }
}

export const dataSourceOptions = (url) => ({
  type: 'postgres',
  url,
  namingStrategy: new SnakeCaseColumns(),
  installExtensions: false,
  parseInt8: true,
});
