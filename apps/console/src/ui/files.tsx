import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import { Alert, Box, Button, ButtonBase, Dialog, DialogActions } from '@mui/material';
import { useState } from 'react';
import { useMessages } from '../i18n/messages.ts';
import { messages } from './messages.ts';

/** Downloads `url`, which comes from `buildUrl`. The session cookie authorises it. */
export function FileLink({ url, label }: { url: string; label: string }) {
  return (
    <Button href={url} download variant="outlined" size="small" startIcon={<DownloadIcon />}>
      {label}
    </Button>
  );
}

/** Shows the photo at `url`, and enlarges it on a click. */
export function FileImage({ url, label, height }: { url: string; label: string; height: number }) {
  const t = useMessages(messages);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [failedUrl, setFailedUrl] = useState<string>();
  if (failedUrl === url) return <Alert severity="warning">{t.imageFailed}</Alert>;
  return (
    <>
      <ButtonBase onClick={() => setIsEnlarged(true)} sx={{ cursor: 'zoom-in', maxWidth: '100%' }}>
        <Box
          component="img"
          src={url}
          alt={label}
          loading="lazy"
          onError={() => setFailedUrl(url)}
          sx={{ height, maxWidth: '100%', objectFit: 'contain', borderRadius: '4px' }}
        />
      </ButtonBase>
      <Dialog
        open={isEnlarged}
        onClose={() => setIsEnlarged(false)}
        maxWidth="lg"
        slotProps={{ paper: { 'aria-label': label } }}
      >
        <Box
          component="img"
          src={url}
          alt={label}
          sx={{ maxHeight: '80vh', objectFit: 'contain' }}
        />
        <DialogActions>
          <Button onClick={() => setIsEnlarged(false)}>{t.close}</Button>
        </DialogActions>
      </Dialog>
    </>
  );
}
