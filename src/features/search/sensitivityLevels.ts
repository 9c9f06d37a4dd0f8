import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Sensitivity } from '@/core/records';

export const SENSITIVITY_LEVELS: { level: Sensitivity; label: MessageDescriptor; detail: MessageDescriptor }[] = [
  { level: 'strict', label: msg`Strict`, detail: msg`Only near-certain matches` },
  { level: 'standard', label: msg`Standard`, detail: msg`The same thing from another angle or in other light` },
  { level: 'loose', label: msg`Loose`, detail: msg`Look-alikes too` },
];
