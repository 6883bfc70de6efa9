import { useStaleGuard } from '../../components/form/useStaleGuard';
import { useZodForm } from '../../components/form/useZodForm';
import { profileOf, profileSchema } from '../../domain/members/member';
import { useUpdateMember } from '../../hooks/account/useMember';
import { useSession } from '../../hooks/account/useSession';

/** The member's own profile, which the desk or another of their devices may change meanwhile. */
export function useProfileForm() {
  const { member } = useSession();
  const profile = member ? profileOf(member) : { name: '', birthDate: null, interests: [] };
  const update = useUpdateMember();
  const form = useZodForm(profileSchema, profile);
  const { guard } = useStaleGuard(form, profile, profileOf);
  const saveThen = (onSaved?: () => void) =>
    form.handleSubmit(async typed => {
      if ((await guard(was => update.run({ body: { ...typed, was } }))).ok) onSaved?.();
    });
  return { form, update, saveThen };
}
