import type {ReactElement} from 'react';
import type {Provider} from '#common/contract/privacy';
import {PhoneLink} from '#components/patient/PhoneLink';
import {Card} from '#components/ui/Card';
import {LinkText} from '#components/ui/LinkText';
import {Text} from '#components/ui/Text';

export function ProviderCard({title, provider}: {title: string; provider: Provider}): ReactElement {
  const {name, address, phone, email, imprint} = provider;
  return (
    <Card gap="xs">
      <Text level={3} variant="small" color="quiet">
        {title}
      </Text>
      <Text variant="label">{name}</Text>
      {address ? <Text selectable>{address}</Text> : null}
      {phone ? <PhoneLink number={phone} /> : null}
      {email ? (
        <LinkText icon="mail" label={email} href={`mailto:${email.split('@').map(encodeURIComponent).join('@')}`} />
      ) : null}
      {imprint ? (
        <Text selectable variant="small">
          {imprint}
        </Text>
      ) : null}
    </Card>
  );
}
