import { useEntitlementFlags, useFullBank, useSettings, useStudySnapshot } from './hooks';
import { useScreenStore, useStores } from './storesContext';
import type { PlanInput } from '../utils/plan/planInput';

export function usePlanInput(): PlanInput {
  const stores = useStores();
  return {
    snapshot: useStudySnapshot(),
    fullBank: useFullBank(),
    unlockAll: useEntitlementFlags().unlockAll,
    examDate: useSettings().examDate,
    examResults: useScreenStore(stores.exam, (state) => state.results),
    answerCountsByDay: useScreenStore(stores.progress, (state) => state.answerCountsByDay),
  };
}
