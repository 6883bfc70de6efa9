// Decodes one image that may cost much, for the server or an import.
import { answerConfined } from '../../platform/confined/answerConfined';
import { shrink } from '../../platform/media/shrink';

answerConfined(shrink);
