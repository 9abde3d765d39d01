// Chosen by family, never by fontWeight, which Android would fake.
const fonts = {
  regular: 'Poppins-Regular',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

const style = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typography = {
  title: style(fonts.bold, 24, 34),
  heading: style(fonts.semiBold, 18, 26),
  strong: style(fonts.semiBold, 16, 24),
  input: style(fonts.regular, 16),
  label: style(fonts.semiBold, 14, 21),
  body: style(fonts.regular, 14, 21),
  tag: style(fonts.semiBold, 12, 18),
  caption: style(fonts.regular, 12, 18),
  // Five Portuguese tab names must fit 320 points.
  tab: style(fonts.regular, 11, 16),
};

/** How far each follows the phone's text size. The larger stop sooner, so that an amount fits on one line. */
export const maxTextScale = {
  title: 1.4,
  heading: 1.5,
  strong: 1.7,
  input: 1.7,
  label: 2,
  body: 2,
  tag: 2,
  caption: 2,
  tab: 1,
};
