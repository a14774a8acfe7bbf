import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
  TextField,
} from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useMessages } from '../../i18n/messages.ts';
import { messages } from './messages.ts';

interface SecretDialogProps {
  title: string;
  description: string;
  secret: string;
  onClose: () => void;
}

/** Shows a secret that cannot be retrieved again, so only its Close button closes it. */
export function SecretDialog({ title, description, secret, onClose }: SecretDialogProps) {
  const t = useMessages(messages);
  const copy = useMutation({ mutationFn: () => navigator.clipboard.writeText(secret) });
  return (
    <Dialog open fullWidth>
      <DialogTitle>{title}</DialogTitle>
      <DialogContent>
        <DialogContentText>{description}</DialogContentText>
        <TextField
          value={secret}
          multiline
          error={copy.isError}
          helperText={copy.isError && t.copyFailed}
          onFocus={(event) => event.target.select()}
          slotProps={{
            htmlInput: { readOnly: true, 'aria-label': title },
            input: { sx: { fontFamily: 'monospace', wordBreak: 'break-all' } },
          }}
        />
      </DialogContent>
      <DialogActions sx={{ px: 3, pb: 2.5 }}>
        <Button onClick={onClose}>{t.close}</Button>
        <Button variant="contained" onClick={() => copy.mutate()}>
          {copy.isSuccess ? t.copied : t.copy}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
