// The one function that the dropdown takes from the whole of lodash.
exports.debounce = require('lodash/debounce');
