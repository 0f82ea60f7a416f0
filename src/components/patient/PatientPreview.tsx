import type {ReactElement, ReactNode} from 'react';
import {makeStyles, ThemeProvider, type Scheme} from '#common/theme';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Stack} from '#components/ui/Stack';

interface Props {
  title: string;
  brandColor?: string;
  scheme?: Scheme;
  /** Beside the title. */
  action?: ReactNode;
  /** Real patient components. */
  preview: ReactNode;
  /** What is being edited. */
  children: ReactNode;
}

function Phone({children}: {children: ReactNode}): ReactElement {
  return (
    <Stack gap="xl" style={useStyles().phone}>
      {children}
    </Stack>
  );
}

/** An editor with what patients will see: beside it on a desk, under it on a phone. */
export function PatientPreview({title, brandColor, scheme, action, preview, children}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap gap="xxl" align="flex-start">
      <Stack gap="xl" style={styles.editor}>
        {children}
      </Stack>
      <Stack style={styles.preview}>
        <Section title={title} action={action}>
          <ThemeProvider density="patient" brandColor={brandColor} scheme={scheme}>
            <Phone>{preview}</Phone>
          </ThemeProvider>
        </Section>
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  editor: {flexBasis: 420, flexGrow: 1, flexShrink: 1, maxWidth: 680},
  preview: {flexBasis: 400, flexShrink: 1},
  phone: {
    padding: space.l,
    paddingVertical: space.xl,
    borderRadius: 28,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.ground,
  },
}));
