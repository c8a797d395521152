import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const DOCUMENTS = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4">
      {DOCUMENTS.map((document) => (
        <Touchable
          key={document}
          role="link"
          onPress={() => navigation.navigate('Legal', { document })}
          className="justify-center"
        >
          <Text weight="medium" color="sage">
            {t(`auth.${document}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
