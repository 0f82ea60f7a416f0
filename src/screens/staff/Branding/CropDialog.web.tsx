import {useEffect, useState, type ReactElement} from 'react';
import Cropper, {type Area} from 'react-easy-crop';
import 'react-easy-crop/react-easy-crop.css';
import {View} from 'react-native';
import {useStaffWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Segmented} from '#components/fields/Segmented';
import {Stepper} from '#components/fields/Stepper';
import {FormDialog} from '#components/overlays/FormDialog';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';
import type {CropProps} from './CropDialog';

const asCrop = ({x, y, width, height}: Area): string =>
  [x, y, width, height].map(percent => Math.abs(percent).toFixed(3)).join(',');

export function CropDialog({file, onDone, onClose}: CropProps): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const [image, setImage] = useState<string>();
  const [ownAspect, setOwnAspect] = useState(1);
  const [isSquare, setSquare] = useState(false);
  const [position, setPosition] = useState({x: 0, y: 0});
  const [zoom, setZoom] = useState(100);
  const [area, setArea] = useState<Area>();
  useEffect(() => {
    const url = URL.createObjectURL(file);
    setImage(url);
    return () => URL.revokeObjectURL(url);
  }, [file]);

  const finish = (): void => onDone(area && (isSquare || zoom > 100) ? asCrop(area) : undefined);
  const shapes = [
    {value: false, label: t('branding.whole')},
    {value: true, label: t('branding.square')},
  ];
  return (
    <FormDialog wide title={t('branding.crop')} submit={{label: t('branding.use'), onPress: finish}} onClose={onClose}>
      <Text color="quiet">{t('branding.cropHint')}</Text>
      <View style={styles.stage}>
        <Cropper
          disableAutomaticStylesInjection
          image={image}
          aspect={isSquare ? 1 : ownAspect}
          crop={position}
          zoom={zoom / 100}
          maxZoom={4}
          keyboardStep={8}
          cropperProps={{role: 'application', 'aria-label': t('branding.crop')}}
          // The server says why a file is no picture.
          mediaProps={{onError: () => onDone()}}
          onMediaLoaded={({naturalWidth, naturalHeight}) => setOwnAspect(naturalWidth / naturalHeight)}
          onCropChange={setPosition}
          onZoomChange={factor => setZoom(Math.round(factor * 100))}
          onCropAreaChange={setArea}
        />
      </View>
      <Row wrap gap="xl" align="flex-start">
        <Segmented label={t('branding.shape')} options={shapes} value={isSquare} onChange={setSquare} />
        <Stepper
          label={t('branding.zoom')}
          value={zoom}
          onChange={setZoom}
          min={100}
          max={400}
          step={20}
          format={value => `${value} %`}
        />
      </Row>
    </FormDialog>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  stage: {height: 300, overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.paper},
}));
