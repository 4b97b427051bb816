import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import { layout } from '../ui/layout';
import { STAGE_ROUTES } from './stageRoutes';
import type * as Native from './StageStack';
import { BareNavigator, CurrentRoute } from './web/BareNavigator';

export const StageStack: typeof Native.StageStack = ({ stage }) => {
  const { colors } = useTheme();
  const routes = STAGE_ROUTES.map(({ name, stages }) => ({
    name,
    allowed: stages.includes(stage),
  }));
  return (
    <View style={[layout.fill, { backgroundColor: colors.ground }]}>
      <BareNavigator routes={routes}>
        <CurrentRoute />
      </BareNavigator>
    </View>
  );
};
