/** A Jest transform that stands in for Metro: an imported asset is its path. */
module.exports = { process: (_, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }) };
