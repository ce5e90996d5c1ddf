// The admin screen's entry.
import { createRoot } from 'react-dom/client';

const root = document.getElementById('root');
if (root) createRoot(root).render(<h1>إدارة المحتوى</h1>);
