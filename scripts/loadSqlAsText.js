// Lets Node import the generated migrations, as Babel's inline-import does for Metro and Jest.
const { readFileSync } = require('node:fs');

require.extensions['.sql'] = (module, path) => {
  module.exports = readFileSync(path, 'utf8');
};
