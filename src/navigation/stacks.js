import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { HistoryScreen } from '../screens/Account/HistoryScreen';
import { TopUpScreen } from '../screens/Account/TopUpScreen';
import { VocabularyScreen } from '../screens/Account/VocabularyScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { RecordScreen } from '../screens/Record/RecordScreen';
import { EditorScreen } from '../screens/Studio/EditorScreen';
import { StudioScreen } from '../screens/Studio/StudioScreen';
import { SummaryScreen } from '../screens/Summary/SummaryScreen';
import { RestoredTranscript } from '../screens/Transcript/RestoredTranscript';
import { ClipScreen } from '../screens/Voice/ClipScreen';
import { ReadAloudScreen } from '../screens/Voice/ReadAloudScreen';
import { VoiceScreen } from '../screens/Voice/VoiceScreen';
import { WatchScreen } from '../screens/Watch/WatchScreen';
import { ScreenBoundary } from './ScreenBoundary';

const Stack = createNativeStackNavigator();

// These open over whichever tab asks, so that Back returns there.
const SHARED_SCREENS = {
  Transcript: RestoredTranscript,
  Summary: SummaryScreen,
  Clip: ClipScreen,
  ReadAloud: ReadAloudScreen,
  Editor: EditorScreen,
  TopUp: TopUpScreen,
};

const guarded = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;

const stackOf = ownScreens =>
  function TabStack() {
    return (
      <Stack.Navigator
        screenLayout={guarded}
        screenOptions={{ headerShown: false }}
      >
        {Object.entries({ ...ownScreens, ...SHARED_SCREENS }).map(
          ([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ),
        )}
      </Stack.Navigator>
    );
  };

export const stacks = {
  Home: stackOf({
    HomeMain: HomeScreen,
    Record: RecordScreen,
    Watch: WatchScreen,
  }),
  Library: stackOf({ LibraryMain: LibraryScreen }),
  Studio: stackOf({ StudioMain: StudioScreen }),
  Voice: stackOf({ VoiceMain: VoiceScreen }),
  Account: stackOf({
    AccountMain: AccountScreen,
    History: HistoryScreen,
    Vocabulary: VocabularyScreen,
  }),
};
