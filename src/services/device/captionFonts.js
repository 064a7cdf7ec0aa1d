/** A phone's build bundles each caption font under its PostScript name. */
export const fontFamilyOf = name => name;
