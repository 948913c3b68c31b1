// Draws the app's mark, four keys with the equals key lit, at every size.
import sharp from "sharp";
import { inProject } from "./files.mjs";

const VIOLET = "#7746e8";

const mark = `
  <mask id="equals">
    <rect x="-50" y="-50" width="100" height="100" fill="#fff"/>
    <path d="M16 20h20M16 32h20" stroke="#000"/>
  </mask>
  <rect x="3" y="3" width="46" height="46" rx="9" fill="#fff" mask="url(#equals)"/>
  <path stroke="#fff" d="M-40-26h28M-26-40v28M12-26h28M-37 15l22 22M-15 15l-22 22"/>`;

const draw = ({ path, size, share, ground, corner = 0 }) => {
  const side = 100 / share;
  const edge = -side / 2;
  const backdrop = `<rect x="${edge}" y="${edge}" width="${side}" height="${side}" rx="${side * corner}" fill="${VIOLET}"/>`;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${edge} ${edge} ${side} ${side}">
      ${ground ? backdrop : ""}
      <g transform="translate(-3 -3)" stroke-width="6.5" stroke-linecap="round">${mark}</g>
    </svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  if (ground && !corner) image.removeAlpha();
  return image.toFile(inProject(path));
};

await Promise.all(
  [
    { path: "assets/icon.png", size: 1024, share: 0.66, ground: true },
    { path: "assets/adaptive-icon.png", size: 1024, share: 0.45 },
    { path: "assets/splash.png", size: 512, share: 0.7 },
    {
      path: "assets/favicon.png",
      size: 64,
      share: 0.8,
      ground: true,
      corner: 0.2,
    },
    { path: "public/icon-192.png", size: 192, share: 0.6, ground: true },
    { path: "public/icon-512.png", size: 512, share: 0.6, ground: true },
  ].map(draw),
);
