/** A phone's build bundles each caption font under its PostScript name. The system draws what it lacks. */
export const fontFamilyOf = font => font.name;
