// Jest and ESLint run from this folder, and read the app's code as Metro does.
module.exports = require('./app/babel.config');
