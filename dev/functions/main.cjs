const { enforceIndexes } = require('./enforceIndexes.js');

enforceIndexes(require('../../firestore.indexes.json'));

// Firebase names each function after its export, and only CommonJS can compute export names.
module.exports = require('./index.js').default;
