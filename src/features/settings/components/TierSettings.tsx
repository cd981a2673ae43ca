import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Meter } from '@/components/ui/Meter';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { FREE_QUESTIONS, type Usage } from '@/domain/quota/quota';
import { countOf } from '@/utils/countOf';

const describeTier = ({ isPro, total }: Usage): string => {
  if (isPro) return 'Unlimited questions and apkg imports.';
  if (total <= FREE_QUESTIONS) {
    return `${total} of ${FREE_QUESTIONS} free questions used.`;
  }
  return `All ${countOf(total, 'question')} are kept and can be exported. You can study the first ${FREE_QUESTIONS}.`;
};

export const TierSettings = ({ usage }: { usage: Usage }): ReactElement => {
  const navigation = useNavigation();
  return (
    <Panel>
      <AppText role="heading" kind="heading">
        {usage.isPro ? 'Paid tier' : 'Free tier'}
      </AppText>
      <AppText color="textSoft">{describeTier(usage)}</AppText>
      {usage.isPro ? null : (
        <>
          <Meter
            label="Free questions used"
            progress={Math.min(1, usage.total / FREE_QUESTIONS)}
          />
          <PillButton
            label="Upgrade"
            onPress={() => navigation.navigate('Paywall')}
          />
        </>
      )}
    </Panel>
  );
};
