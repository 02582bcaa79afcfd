// PGlite calls import(), which Jest's sandbox allows only behind an experimental flag.
module.exports = global.requireOutsideJest('@electric-sql/pglite');
