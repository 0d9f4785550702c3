// The report's HTML cannot load files, so its fonts are bundled as base64.
// Run `npx tsx dev/cli/generate-report-fonts.ts` after updating the Outfit package.
import fs from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets/fonts");

function resolveFontFile(relativePath: string): string {
  return require.resolve(`@expo-google-fonts/outfit/${relativePath}`);
}

const fonts = {
  regular: fs.readFileSync(resolveFontFile("400Regular/Outfit_400Regular.ttf"), "base64"),
  semibold: fs.readFileSync(resolveFontFile("600SemiBold/Outfit_600SemiBold.ttf"), "base64"),
};
fs.writeFileSync(path.join(OUTPUT_DIRECTORY, "report-fonts.json"), JSON.stringify(fonts));
fs.copyFileSync(resolveFontFile("LICENSE_FONT"), path.join(OUTPUT_DIRECTORY, "LICENSE"));
