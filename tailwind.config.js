const { fontFamilies, fontSizes, palettes, radii } = require("./constants/theme");

// `AppShell` assigns each variable from the light or the dark palette.
const colors = Object.fromEntries(
  Object.keys(palettes.light).map((name) => [name, `var(--${name})`]),
);

module.exports = {
  content: { relative: true, files: ["./{app,components,device}/**/*.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    // Tailwind's base styles colour placeholders with `gray.400`.
    colors: { ...colors, transparent: "transparent", gray: { 400: colors.secondary } },
    borderRadius: radii,
    fontSize: fontSizes,
    extend: { fontFamily: fontFamilies },
  },
  // Phones select a weight by font family, so `font-bold` names a family here.
  corePlugins: { fontWeight: false },
};
