import { writeFileSync } from 'node:fs';

import { encodeWav } from './sounds/encodeWav';
import { SCORES } from './sounds/scores';
import { renderScore, SAMPLE_RATE_HZ } from './sounds/synthesis';

for (const [name, score] of Object.entries(SCORES)) {
  writeFileSync(`assets/sounds/${name}.wav`, encodeWav(renderScore(score), SAMPLE_RATE_HZ));
}
