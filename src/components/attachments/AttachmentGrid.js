import { useState } from 'react';

import Row from '../common/Row';
import AttachmentViewer from './AttachmentViewer';
import Thumbnail from './Thumbnail';

/** Thumbnails that open the viewer. Without `onRemove` they are read-only. */
const AttachmentGrid = ({ attachments, onRemove }) => {
  const [openAttachment, setOpenAttachment] = useState(null);
  if (attachments.length === 0) return null;

  return (
    <Row>
      {attachments.map((attachment) => (
        <Thumbnail
          key={attachment.id}
          attachment={attachment}
          onOpen={() => setOpenAttachment(attachment)}
          onRemove={onRemove && (() => onRemove(attachment))}
        />
      ))}
      {openAttachment && (
        <AttachmentViewer attachment={openAttachment} onClose={() => setOpenAttachment(null)} />
      )}
    </Row>
  );
};

export default AttachmentGrid;
