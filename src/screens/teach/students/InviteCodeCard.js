import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Stack';
import { fontFamilies, radii } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { formatCount } from '../../../lib/format';

const QR_CODE_SIZE = 192;
const NARROW_QR_CODE_SIZE = 152;
// A scanner needs a light margin of four modules.
const QUIET_ZONE_SIZE = 24;

export function InviteCodeCard({ url, formattedCode, remainingDayCount }) {
  const styles = useStyles(createStyles);
  const { isNarrow } = useWindowLayout();
  return (
    <Card isSelected style={styles.card}>
      <View accessible role="img" aria-label="QR code of the invite link" style={styles.qrCode}>
        <QRCode
          value={url}
          size={isNarrow ? NARROW_QR_CODE_SIZE : QR_CODE_SIZE}
          quietZone={QUIET_ZONE_SIZE}
        />
      </View>
      <Column align="center" gap="xs">
        <AppText variant="overline" color="textSecondary" align="center">
          Scan, or type this code
        </AppText>
        <AppText
          testID="invite-code"
          aria-label={Array.from(formattedCode).join(' ')}
          variant="display"
          selectable
          allowFontScaling={false}
          style={styles.code}
        >
          {formattedCode}
        </AppText>
      </Column>
      <Badge
        icon="time-outline"
        color="warning"
        label={`Expires in ${formatCount(remainingDayCount, 'day')}`}
      />
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  card: {
    alignItems: 'center',
    borderColor: colors.featuredOutline,
  },
  qrCode: { borderRadius: radii.card, overflow: 'hidden' },
  code: { fontFamily: fontFamilies.mono, letterSpacing: 3 },
});
