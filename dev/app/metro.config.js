const {
  createMetroConfig,
} = require("@sheetwright/mobile/config/createMetroConfig");

module.exports = createMetroConfig(__dirname);
