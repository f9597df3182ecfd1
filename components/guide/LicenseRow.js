import { useState } from 'react';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import Text from '../common/Text';

/** A row that opens the text of a license. */
export default function LicenseRow({ license, notice }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="document-text-outline"
        title={license}
        trailingIcon="chevron-forward"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={license} onClose={() => setIsOpen(false)}>
        <Text selectable variant="small" color="textSecondary">
          {notice}
        </Text>
      </Sheet>
    </>
  );
}
