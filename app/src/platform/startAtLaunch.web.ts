// The web build runs a module when it is first used. These start listening or loading, which cannot wait.
import './appUpdate';
import './keepAboveKeyboard.web';
import './useBackGuard';
import './useFontsReady';
