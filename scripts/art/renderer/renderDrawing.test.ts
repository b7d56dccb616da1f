/** @jest-environment node */
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseDrawing } from './parseDrawing';
import { type RenderOptions, renderDrawing } from './renderDrawing';
import type { RgbaImage } from './surface';

const LEFT_HALF = 'M0 0H20V40H0Z';
const WHOLE_AREA = 'M0 0H40V40H0Z';
const directory = mkdtempSync(path.join(tmpdir(), 'volette-art-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeDrawing(fileName: string, content: string): string {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, `<svg viewBox="0 0 40 40">${content}</svg>`);
  return filePath;
}

function renderContent(content: string, options: Partial<RenderOptions> = {}): RgbaImage {
  return renderDrawing(parseDrawing(writeDrawing('drawing.svg', content)), {
    scale: 1,
    ...options,
  });
}

/** Returns the alpha at each x of the middle row. */
function getAlphas({ width, pixels }: RgbaImage, xs: number[]): number[] {
  return xs.map((x) => pixels[(20 * width + x) * 4 + 3]);
}

it('renders the same pixels every time', () => {
  const content = `<path fill="#e85a48" d="${LEFT_HALF}"/>`;
  expect(renderContent(content)).toEqual(renderContent(content));
});

it('leaves a hole with the even-odd rule', () => {
  const image = renderContent(
    `<path fill="#e85a48" fill-rule="evenodd" d="${WHOLE_AREA}M12 12H28V28H12Z"/>`,
  );
  expect(getAlphas(image, [6, 20])).toEqual([255, 0]);
});

it('paints an opaque overlay inside a clip shape of another part', () => {
  const image = renderContent(
    `<path id="head" fill="#e85a48" d="${LEFT_HALF}"/>
     <path data-part="eyelid" data-clip="head" fill="#fff3da" d="${WHOLE_AREA}"/>`,
    { parts: ['eyelid'] },
  );
  expect(getAlphas(image, [10, 30])).toEqual([255, 0]);
});

it('paints an element of another file', () => {
  writeDrawing('motifs.svg', `<path id="stone" fill="#d4d0c4" d="${LEFT_HALF}"/>`);
  const image = renderContent('<use href="motifs.svg#stone" transform="translate(20 0)"/>');
  expect(getAlphas(image, [10, 30])).toEqual([0, 255]);
});

it('leaves out the elements of another pose', () => {
  const image = renderContent(`<path data-pose="sing yawn" fill="#e85a48" d="${WHOLE_AREA}"/>`);
  expect(getAlphas(image, [20])).toEqual([0]);
});

it.each([
  ['an unknown element', '<rect/>', {}, 'unsupported element <rect>'],
  ['an unknown attribute', '<g data-size="2"/>', {}, 'unsupported attribute "data-size"'],
  ['an unknown pose', '<g/>', { pose: 'fly' }, 'data-pose="fly"'],
  ['an unknown part', '<g/>', { parts: ['tail'] }, 'data-part="tail"'],
])('rejects %s', (_name, content, options, expectedMessage) => {
  expect(() => renderContent(content, options)).toThrow(expectedMessage);
});
