import {Component, type ReactElement, type ReactNode} from 'react';
import {useWords} from '#common/i18n';
import {reportCrash} from '#common/platform/crashReports';
import {reloadPage} from '#common/platform/page/reload';
import {Button} from '#components/ui/Button';
import {Stack} from '#components/ui/Stack';
import {Screen} from './Screen';

interface Props {
  /** Leaves the broken screen, for a fault that trying again would only repeat. */
  onStartOver?: () => void;
  children: ReactNode;
}

function Crashed({onTryAgain, onStartOver}: {onTryAgain: () => void; onStartOver?: () => void}): ReactElement {
  const t = useWords();
  return (
    <Screen title={t('device.crashed.title')} subtitle={t('device.crashed.body')}>
      <Stack gap="m">
        <Button label={t('device.crashed.tryAgain')} onPress={onTryAgain} />
        {onStartOver && <Button variant="secondary" label={t('device.crashed.startOver')} onPress={onStartOver} />}
      </Stack>
    </Screen>
  );
}

/** Reports a screen that fails to draw, and lets the user go on. */
export class ErrorBoundary extends Component<Props, {crashed: boolean}> {
  override state = {crashed: false};

  static getDerivedStateFromError(): {crashed: boolean} {
    return {crashed: true};
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  private tryAgain = (): void => {
    reloadPage();
    this.setState({crashed: false});
  };

  private startOver = (): void => {
    this.props.onStartOver?.();
    this.setState({crashed: false});
  };

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onTryAgain={this.tryAgain} onStartOver={this.props.onStartOver && this.startOver} />;
  }
}
