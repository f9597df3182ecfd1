import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLOR_MODELS, listGradientStops } from '../../libs/editor/colorModels';
import Text from '../common/Text';
import GradientSlider from './GradientSlider';

/** One labeled slider per channel of `model`. `onChange` receives the changed coordinate. */
export default function ChannelSliders({ model, coordinates, hex, onChange }) {
  const { t } = useTranslation();
  return COLOR_MODELS[model].channels.map((channel) => {
    const label = t(`editor.channels.${channel.name}`);
    return (
      <View key={channel.key}>
        <View aria-hidden style={styles.caption}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="smallHex" style={styles.value}>
            {channel.formatValue(coordinates[channel.key])}
          </Text>
        </View>
        <GradientSlider
          label={label}
          channel={channel}
          value={coordinates[channel.key]}
          stops={listGradientStops(model, coordinates, channel)}
          thumbHex={hex}
          onChange={(value) => onChange({ [channel.key]: value })}
        />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { fontSize: 13 }
});
