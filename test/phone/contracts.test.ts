import { contracts } from '../contracts/all';
import { device } from './device';
import { phone } from './phone';

for (const { title, observe, expected } of contracts) {
  it(title, async () => {
    expect(await observe(device)).toEqual(expected);
    expect([...phone.held]).toEqual([]);
  });
}
