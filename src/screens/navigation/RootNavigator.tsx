import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { RouteParams } from './routes';
import { ScreenLayout } from './ScreenLayout';
import { SHEET_OPTIONS } from './sheetOptions';
import { ToastTimer } from './ToastTimer';
import { OpenTermContext } from '../../components/glossary/openTermContext';
import { useTheme } from '../../components/theme/theme';
import { applyTimeZone } from '../../state/actions/timeZone';
import { useStores } from '../../state/storesContext';
import { isRelock } from '../../utils/entitlements';
import { ExamResultScreen } from '../exam/ExamResultScreen';
import { ExamScreen } from '../exam/ExamScreen';
import { ExamSetupScreen } from '../exam/ExamSetupScreen';
import { GlossaryScreen } from '../glossary/GlossaryScreen';
import { TermScreen } from '../glossary/TermScreen';
import { HomeScreen } from '../home/HomeScreen';
import { LessonScreen } from '../lesson/LessonScreen';
import { BookmarksScreen } from '../library/BookmarksScreen';
import { QuestionScreen } from '../library/QuestionScreen';
import { ProgressScreen } from '../progress/ProgressScreen';
import { UnlockScreen } from '../purchase/UnlockScreen';
import { ReviewSheetScreen } from '../reviewSheet/ReviewSheetScreen';
import { SearchScreen } from '../search/SearchScreen';
import { AboutScreen } from '../settings/AboutScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { ChapterScreen } from '../study/ChapterScreen';
import { QuizScreen } from '../study/QuizScreen';
import { RandomSetupScreen } from '../study/RandomSetupScreen';
import { ResultScreen } from '../study/ResultScreen';
import { TopicScreen } from '../study/TopicScreen';
import { WeakSpotsScreen } from '../study/WeakSpotsScreen';

const Stack = createStackNavigator<RouteParams>();

export function RootNavigator(): ReactElement {
  const stores = useStores();
  const { colors, isDark, isReducedMotion } = useTheme();
  const navigationRef = useNavigationContainerRef<RouteParams>();

  // After a relock, any open screen may refer to a locked chapter or a discarded set.
  useEffect(
    () =>
      stores.entitlements.subscribe((state, previousState) => {
        if (isRelock(previousState.entitlements, state.entitlements)) {
          navigationRef.reset({ routes: [{ name: 'Home' }] });
        }
      }),
    [stores, navigationRef],
  );

  const openTerm = (termId: string): void => navigationRef.navigate('Term', { termId });

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
    >
      <Stack.Navigator
        layout={({ children }) => <OpenTermContext value={openTerm}>{children}</OpenTermContext>}
        screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          // These name the defaults, which the stack otherwise makes modal after a sheet.
          presentation: 'card',
          animation: isReducedMotion
            ? 'none'
            : Platform.select({ ios: 'slide_from_right' as const }),
          // Without an animation, the stack would turn swipe back off.
          gestureEnabled: Platform.OS === 'ios',
        }}
      >
        <Stack.Screen
          name="Home"
          component={HomeScreen}
          // Catches a zone change while the app is open, where a reload interrupts nothing.
          listeners={{ focus: () => applyTimeZone(stores).catch(console.error) }}
        />
        <Stack.Screen name="Chapter" component={ChapterScreen} />
        <Stack.Screen name="Topic" component={TopicScreen} />
        <Stack.Screen name="Lesson" component={LessonScreen} />
        <Stack.Screen name="Glossary" component={GlossaryScreen} />
        <Stack.Screen name="Term" component={TermScreen} options={SHEET_OPTIONS} />
        <Stack.Screen name="RandomSetup" component={RandomSetupScreen} />
        <Stack.Screen name="WeakSpots" component={WeakSpotsScreen} />
        <Stack.Screen name="ReviewSheet" component={ReviewSheetScreen} />
        <Stack.Screen name="Quiz" component={QuizScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="Question" component={QuestionScreen} />
        <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="ExamSetup" component={ExamSetupScreen} />
        <Stack.Screen name="Exam" component={ExamScreen} />
        <Stack.Screen name="ExamResult" component={ExamResultScreen} />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Unlock" component={UnlockScreen} />
      </Stack.Navigator>
      <ToastTimer />
    </NavigationContainer>
  );
}
