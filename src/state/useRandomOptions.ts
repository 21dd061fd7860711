import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import * as v from 'valibot';

import { RANDOM_SET_SIZES } from '../utils/study/studySource';

const STORAGE_KEY = 'randomOptions';

const optionsSchema = v.object({
  setSize: v.picklist(RANDOM_SET_SIZES),
  // Exclusions are stored, so that a newly unlocked chapter starts as included.
  excludedChapterIds: v.array(v.number()),
});

type RandomOptions = v.InferOutput<typeof optionsSchema>;

const DEFAULT_OPTIONS: RandomOptions = { setSize: 10, excludedChapterIds: [] };

/** The options last chosen in Random setup. */
export function useRandomOptions(): [RandomOptions, (options: RandomOptions) => void] {
  const [options, setOptions] = useState<RandomOptions | null>(null);

  useEffect(() => {
    loadOptions()
      .then((storedOptions) => setOptions((chosenOptions) => chosenOptions ?? storedOptions))
      .catch(console.error);
  }, []);

  function saveOptions(nextOptions: RandomOptions): void {
    setOptions(nextOptions);
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(nextOptions)).catch(console.error);
  }

  return [options ?? DEFAULT_OPTIONS, saveOptions];
}

async function loadOptions(): Promise<RandomOptions | null> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json === null ? null : v.parse(optionsSchema, JSON.parse(json));
}
