// The sample toys, as SVG elements on a 100 × 100 grid.

const INK = '#54382B';

function drawShape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

function drawPatch(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}" stroke="none"/>`;
}

function drawLine(path: string, stroke = INK, width = 1.6): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;
}

function drawOval(x: number, y: number, radiusX: number, radiusY: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

function drawDot(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" stroke="none"/>`;
}

function drawHighlight(path: string): string {
  return drawLine(path, '#FFFFFF99', 3);
}

function drawEye(x: number, y: number): string {
  return drawDot(x, y, 2.7, INK) + drawDot(x - 0.8, y - 0.9, 0.9, '#FFF');
}

function drawFace(x: number, y: number): string {
  const cheeks =
    drawDot(x - 16, y + 5, 3.6, '#FF7F7F77') + drawDot(x + 16, y + 5, 3.6, '#FF7F7F77');
  return (
    cheeks +
    drawEye(x - 10, y) +
    drawEye(x + 10, y) +
    drawLine(`M${x - 4} ${y + 3}q2 3 4 0q2 3 4 0`, INK, 1.3)
  );
}

function drawCat(fur: string, hat: string[]): string[] {
  return [
    drawShape('M66 90q22 2 20-18q-1-6-6-4q-3 2-2 6q0 8-12 7z', fur),
    drawShape('M34 62q-9 18-4 28q3 5 20 5t20-5q5-10-4-28z', fur),
    drawPatch('M42 72q8-4 16 0q3 16-8 18q-11-2-8-18z', '#FFFAF0'),
    drawOval(41, 92, 7, 4, '#FFFAF0'),
    drawOval(59, 92, 7, 4, '#FFFAF0'),
    drawShape('M23 44l-1-21q10 1 17 8h22q7-7 17-8l-1 21q8 28-27 28t-27-28z', fur),
    drawPatch('M26 38v-10l8 5zM74 38v-10l-8 5z', '#FFB3B0'),
    drawFace(50, 53),
    drawLine('M16 54l9 1M17 61l8-2M84 54l-9 1M83 61l-8-2', INK, 1.1),
    ...hat,
  ];
}

function drawRiceBall(rice: string, toppings: string[]): string[] {
  return [
    drawOval(36, 89, 8, 5, rice),
    drawOval(64, 89, 8, 5, rice),
    drawShape(
      'M50 14q9 0 17 12q19 27 21 42q2 19-20 19h-36q-22 0-20-19q2-15 21-42q8-12 17-12z',
      rice,
    ),
    drawShape('M35 87v-17q0-3 3-3h24q3 0 3 3v17z', '#2F4A3F'),
    drawFace(50, 52),
    ...toppings,
  ];
}

function drawFrog(skin: string, accessories: string[]): string[] {
  return [
    drawOval(25, 82, 12, 10, skin),
    drawOval(75, 82, 12, 10, skin),
    drawShape(
      'M23 44q-5-18 10-18q9 0 11 8h12q2-8 11-8q15 0 10 18q8 10 2 24q-3 24-29 24t-29-24q-6-14 2-24z',
      skin,
    ),
    drawPatch('M34 72q16-10 32 0q0 17-16 17t-16-17z', '#FFF8DC'),
    drawOval(36, 91, 8, 3.5, skin),
    drawOval(64, 91, 8, 3.5, skin),
    drawDot(33, 37, 6, '#FFF') + drawEye(34, 37) + drawDot(67, 37, 6, '#FFF') + drawEye(66, 37),
    drawDot(28, 53, 4, '#FF7F7F88') + drawDot(72, 53, 4, '#FF7F7F88'),
    drawLine('M39 50q11 9 22 0'),
    ...accessories,
  ];
}

const PARTS_BY_NAME: Record<string, string[]> = {
  'Melon Pan': [
    drawShape('M8 66q0-42 42-42t42 42q0 16-42 16t-42-16z', '#F7D879'),
    drawLine(
      'M21 37l13 13M35 27l22 22M54 25l24 25M79 37l-13 13M65 27l-22 22M46 25l-24 25',
      '#D9A441',
      2,
    ),
    drawFace(50, 62),
  ],
  Toast: [
    drawShape('M20 46q-10-5-8-16q3-16 38-16t38 16q2 11-8 16v36q0 6-6 6h-48q-6 0-6-6z', '#D8934A'),
    drawPatch('M26 42q-9-3-8-11q2-11 32-11t32 11q1 8-8 11v37q0 3-3 3h-42q-3 0-3-3z', '#FFF0CC'),
    drawShape('M41 31l16-3 3 13-16 3z', '#FFD94F'),
    drawFace(50, 59),
  ],
  Croissant: [
    drawShape('M24 48q-20 10-17 29q2 5 8 1l17-10zM76 48q20 10 17 29q-2 5-8 1l-17-10z', '#D78B3C'),
    drawShape('M38 33q-17 1-20 16q2 17 16 24l10-5zM62 33q17 1 20 16q-2 17-16 24l-10-5z', '#E8A550'),
    drawShape('M29 34q21-14 42 0q3 22-8 39q-13 5-26 0q-11-17-8-39z', '#F5BF6B'),
    drawHighlight('M37 36q7-4 14-4'),
    drawFace(50, 52),
  ],
  Doughnut: [
    `<path fill-rule="evenodd" fill="#E9B06A" d="M50 16a38 36 0 1 0 .1 0zM50 36a9 7 0 1 0 .1 0z"/>`,
    `<path fill-rule="evenodd" fill="#FFA6BE" d="M12 52a38 36 0 0 1 76 0q0 16-10 15q-4 12-15 8q-12 9-22 1q-13 3-17-8q-12-1-12-16zM50 36a9 7 0 1 0 .1 0z"/>`,
    drawLine('M28 34l4-3M62 25l4 2M76 46l1 4', '#FFF', 2.6),
    drawLine('M44 25l4-1M21 48l2-4M70 35l3 3', '#5DB7A8', 2.6),
    drawFace(50, 60),
  ],
  Pudding: [
    drawOval(50, 82, 43, 9, '#DDF0F5'),
    drawShape('M29 35h42l10 42q-31 14-62 0z', '#FFE08A'),
    drawShape('M29 34q21-9 42 0l3 13q-5 6-10 0q-6 9-13 1q-7 7-13 0q-7 5-12-1z', '#A55B2B'),
    drawShape('M39 33q-3-9 6-11q5-5 10 0q9 2 6 11q-11 4-22 0z', '#FFFDF7'),
    drawOval(50, 17, 5.5, 5.5, '#E9453C') + drawLine('M51 12q1-5 6-6'),
    drawFace(50, 64),
  ],
  Strawberry: drawCat('#FFF6E8', [
    drawShape('M32 36q0-24 18-24t18 24q-18 7-36 0z', '#F0554D'),
    drawShape('M50 6l3 6 8 1-6 4-5 4-5-4-6-4 8-1z', '#62B265'),
    drawLine('M40 26v2M50 28v2M60 26v2M44 34v1M57 34v1', '#FFE9A8', 1.8),
  ]),
  Wizard: drawCat('#A9A6B8', [
    drawOval(50, 34, 23, 6, '#5B4BA8'),
    drawShape('M37 33q6-24 22-31q-1 14 5 31q-14 5-27 0z', '#7060C8'),
    drawPatch('M52 17l2 4 4 1-3 3 1 4-4-2-4 2 1-4-3-3 4-1z', '#FFD94F'),
  ]),
  Chef: drawCat('#F5B66B', [
    drawShape('M38 28q-10-4-6-13q3-5 9-3q3-7 9-7t9 7q6-2 9 3q4 9-6 13z', '#FFF'),
    drawShape('M38 27h24v9q-12 3-24 0z', '#F1EEE8'),
    drawShape('M38 70q12 4 24 0l-12 11z', '#E9453C'),
  ]),
  Crown: drawCat('#E8D3B5', [
    drawShape('M36 35l-3-20 10 8 7-14 7 14 10-8-3 20q-14 4-28 0z', '#FFCE3D'),
    drawDot(50, 28, 3, '#E9453C'),
  ]),
  Jellyfish: [
    drawShape(
      'M28 56q-8 14 0 22q3 8-2 12q12 0 9-15q-3-8 3-19zM46 56q-4 14 1 22q2 8-1 15q12-4 8-18q-2-8 1-19zM63 56q5 10 2 19q-2 14 10 15q-5-6-2-12q6-10 0-22z',
      '#E5C6F7',
    ),
    drawShape(
      'M15 52q0-38 35-38t35 38q-2 11-12 6q-7 9-15 2q-8 7-16 0q-8 7-15-2q-10 5-12-6z',
      '#C9A4F0',
    ),
    drawHighlight('M25 36q4-12 16-15'),
    drawFace(50, 42),
  ],
  Whale: [
    drawShape('M40 32q-2-10-11-11q7-7 12 3q5-12 13-5q-10 2-11 13z', '#BDE8FA'),
    drawShape(
      'M6 62q0-30 34-30q26 0 34 24q7 0 8-8q-8-4-7-13q8 0 11 6q4-5 11-4q1 10-7 12q2 36-44 36q-40 0-40-23z',
      '#6FA9E6',
    ),
    drawPatch('M10 72q32 9 64 2q-10 10-28 10q-28 0-36-12z', '#EAF6FF'),
    drawHighlight('M16 50q5-9 15-11'),
    drawFace(38, 60),
  ],
  Octopus: [
    drawOval(24, 30, 9, 7, '#FF9A7B') + drawOval(76, 30, 9, 7, '#FF9A7B'),
    drawShape(
      'M20 56q0-32 30-32t30 32q1 8 12 15q0 11-14 7q-5 11-18 4q-10 9-20 0q-13 7-18-4q-14 4-14-7q11-7 12-15z',
      '#FF9A7B',
    ),
    drawHighlight('M29 44q4-11 14-13'),
    drawFace(50, 56),
  ],
  Anglerfish: [
    drawLine('M46 34q-2-22-22-16') + drawOval(20, 21, 7, 7, '#FFE566'),
    drawShape('M76 60l18-14q4 15 0 30z', '#4C9CA8'),
    drawOval(46, 60, 36, 28, '#67BDC4'),
    drawShape('M58 76q12 0 12 12q-10 2-12-12z', '#4C9CA8'),
    drawHighlight('M20 50q5-9 15-11'),
    drawFace(40, 60),
  ],
  うめ: drawRiceBall('#FFFDF7', [
    drawOval(50, 32, 7, 6.5, '#E2495B'),
    drawDot(48, 30, 1.6, '#FFC2C8'),
  ]),
  しゃけ: drawRiceBall('#FFFDF7', [
    drawShape('M37 24q2-14 13-14t13 14q-6 7-13 3q-7 4-13-3z', '#FF9670'),
    drawLine('M46 15l-2 7M54 15l-2 7', '#FFE0D0'),
  ]),
  やき: drawRiceBall('#E9B873', [
    drawLine('M38 36l12-11M46 40l11-10M20 72l7-7M73 76l7-7', '#A9682F', 2.6),
  ]),
  まめ: drawRiceBall('#F6FBE9', [
    drawDot(48, 27, 4, '#86C563'),
    drawDot(60, 38, 4, '#86C563'),
    drawDot(37, 39, 3.5, '#86C563'),
    drawDot(23, 73, 4, '#86C563'),
    drawDot(77, 72, 4, '#86C563'),
  ]),
  'Lily Pad': drawFrog('#93D073', [
    drawShape('M28 24q22-22 44 0q-22 7-44 0z', '#4E9E5B'),
    drawLine('M50 13q0-6 5-7', INK, 2.2),
  ]),
  'Bow Tie': drawFrog('#7CCFC0', [
    drawShape('M50 66l-12-6v12zM50 66l12-6v12z', '#F0554D'),
    drawOval(50, 66, 3, 3, '#F0554D'),
  ]),
  Golden: drawFrog('#FAD257', [drawShape('M42 32l-2-14 6 5 4-9 4 9 6-5-2 14z', '#FFF3B8')]),
};

export const TOY_DRAWINGS = new Map(
  Object.entries(PARTS_BY_NAME).map(([name, parts]) => [name, parts.join('')]),
);
