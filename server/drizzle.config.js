export default {
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './db/schema.js',
  out: './db/migrations',
};
