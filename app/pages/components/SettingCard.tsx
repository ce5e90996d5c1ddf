// An icon-headed card: a setting's name and value, above the control that changes it.
import type { ReactNode } from 'react';

import { Card } from './Card';
import { Label } from './Label';
import { Titled, type TitledProps } from './Titled';

interface SettingCardProps extends TitledProps {
  value?: string;
  children?: ReactNode;
  testID?: string;
}

export function SettingCard({ value, children, testID, ...head }: SettingCardProps) {
  return (
    <Card testID={testID}>
      <Titled {...head} heading>
        {value ? <Label bold>{value}</Label> : null}
      </Titled>
      {children}
    </Card>
  );
}
