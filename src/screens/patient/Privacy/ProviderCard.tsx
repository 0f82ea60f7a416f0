import type {ReactElement} from 'react';
import type {Provider} from '../../../common/contract/privacy';
import {Card} from '../../../components/Card';
import {LinkText} from '../../../components/LinkText';
import {PhoneLink} from '../../../components/patient/PhoneLink';
import {Text} from '../../../components/Text';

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
