import { listHexes } from '../../libs/color/hex';
import ColumnPage from '../common/ColumnPage';
import ColorVisionSection from './ColorVisionSection';
import ContrastSection from './ContrastSection';

/** `onEdit(hexes)` opens the palette in the editor with those colors. */
export default function CheckTab({ colors, onEdit }) {
  // A sync can change the colors under an open sheet, whose pair or repair is then out of date.
  const key = listHexes(colors).join();
  return (
    <ColumnPage key={key}>
      <ContrastSection colors={colors} onEdit={onEdit} />
      <ColorVisionSection colors={colors} onEdit={onEdit} />
    </ColumnPage>
  );
}
