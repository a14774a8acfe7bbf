import { router } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import type { ReadingValues } from './use-reading-form';

const emptyDraft: ReadingValues = { value: '', photos: [] };
const useDraftStore = create(() => emptyDraft);

/** Opens the meter review with the value and the photo that the customer has already entered. */
export function openMeterReview(draft: ReadingValues): void {
  useDraftStore.setState(draft);
  router.push('/requests/new?kind=meterReview');
}

/** Returns the values given to `openMeterReview`, and discards them when the caller unmounts. */
export function useReviewDraft(): ReadingValues {
  useEffect(() => () => useDraftStore.setState(emptyDraft), []);
  return useDraftStore();
}
