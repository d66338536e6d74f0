import { createNativeGlassDetector } from '~/services/native/nativeGlassDetector';

function detectGlass(fullFrameScores, cropScores) {
  async function classifyImage(_picture, labels, region) {
    const scores = Object.entries(region.width === 1 ? fullFrameScores : cropScores);
    return Object.fromEntries(scores.filter(([label]) => labels.includes(label)));
  }
  return createNativeGlassDetector({ classifyImage }).detect({});
}

it.each([
  [{ mug: 0.7, cup: 0.2 }, { mug: 0.3 }, { label: 'mug', confidence: 0.7 }],
  [{ cup: 0.3 }, { drinking_glass: 0.8 }, { label: 'drinking_glass', confidence: 0.8 }],
])('returns the best of full frame %j and crop %j', async (fullFrame, crop, expected) => {
  expect(await detectGlass(fullFrame, crop)).toEqual(expected);
});

it('ignores labels that only contain "glass" or "cup"', async () => {
  const detection = await detectGlass({ eyeglasses: 0.9 }, { cupcake: 0.9 });

  expect(detection.confidence).toBe(0);
});

it('rejects if the classifier fails', async () => {
  const vision = { classifyImage: () => Promise.reject(new Error('Model failed to load')) };

  await expect(createNativeGlassDetector(vision).detect({})).rejects.toThrow('Model failed');
});
