// Metro's minifier, on Oxc: its output compresses better than Terser's, and takes a fraction of the time.
const remapping = require('@jridgewell/remapping');

module.exports = async ({ code, map, filename }) => {
  const { minifySync } = await import('rolldown/utils');
  const output = minifySync('module.js', code, {
    sourcemap: Boolean(map),
    codegen: { legalComments: 'inline' },
  });
  if (output.errors.length > 0) throw new Error(`${filename}: ${output.errors[0].message}`);
  return { code: output.code, map: map && remapping([output.map, map], () => null) };
};
