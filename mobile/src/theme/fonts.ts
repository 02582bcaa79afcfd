/** Named by PostScript name, which iOS needs, and filed under the same name, which Android needs. */
export const fonts = {
  headline: 'Fraunces-SemiBold',
  italic: 'Fraunces-Italic',
  body: 'System',
};
