import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

// A device without a motor rejects, which is no fault.
const ignore = (): void => undefined;

export function feelLift(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(ignore);
}

export function feelTick(): void {
  selectionAsync().catch(ignore);
}
