module.exports = require("@sheetwright/mobile/babel.config");
