import { BrandMark } from '../components/Artwork';

interface MessageScreenProps {
  title: string;
  message: string;
  /** Shows that the page will move on by itself. */
  isPending?: boolean;
}

/** A state with no auction data. */
export function MessageScreen({ title, message, isPending = false }: MessageScreenProps) {
  return (
    <div class="message-screen" data-pending={isPending}>
      <div class="message-artwork">
        <BrandMark />
      </div>
      <p class="label">Gavelday</p>
      <h1 class="display-text">{title}</h1>
      <p>{message}</p>
    </div>
  );
}
