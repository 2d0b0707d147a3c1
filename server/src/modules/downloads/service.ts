import type { SignedLink } from '@sidefoot/api-contract';
import { addSeconds } from 'date-fns/addSeconds';
import { jwtVerify, SignJWT } from 'jose';

import type { ServiceContext } from '../../context';
import type { AttachmentParentType } from '../../database/schema';
import { ApiError } from '../../http/ApiError';
import { hashSecret } from '../auth/hashSecret';
import { isMessageVisible } from '../conversations/messages';
import { isPostVisible } from '../groups/posts';
import { findAttachment, type AttachmentRow } from '../media/service';
import { isStaff } from '../users/accountStatus';
import { isProfilePhotoVisible } from './repository';

const SIGNED_LINK_TTL_SECONDS = 60;

type VisibilityRule = (
  context: ServiceContext,
  viewerId: string,
  parentId: string,
) => Promise<boolean>;

const VISIBILITY_RULES: Record<AttachmentParentType, VisibilityRule> = {
  message: isMessageVisible,
  post: isPostVisible,
  profile: isProfilePhotoVisible,
  report: isStaff,
};

async function isAttachmentVisible(
  context: ServiceContext,
  viewerId: string,
  { parentType, parentId, ownerId }: AttachmentRow,
): Promise<boolean> {
  return parentType && parentId
    ? VISIBILITY_RULES[parentType](context, viewerId, parentId)
    : ownerId === viewerId;
}

export async function getVisibleAttachment(
  context: ServiceContext,
  viewerId: string,
  attachmentId: string,
): Promise<AttachmentRow> {
  const attachment = await findAttachment(context, attachmentId);
  if (!attachment || !(await isAttachmentVisible(context, viewerId, attachment))) {
    throw new ApiError('not_found', { attachmentId });
  }
  return attachment;
}

function getSigningKey(context: ServiceContext): Buffer {
  return hashSecret(context, 'signed attachment links');
}

/** For the system's PDF viewer, which cannot send an Authorization header. */
export async function createSignedLink(
  context: ServiceContext,
  viewerId: string,
  attachmentId: string,
): Promise<SignedLink> {
  await getVisibleAttachment(context, viewerId, attachmentId);
  const signature = await new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(attachmentId)
    .setExpirationTime(addSeconds(context.clock.now(), SIGNED_LINK_TTL_SECONDS))
    .sign(getSigningKey(context));
  return { url: `/media/${attachmentId}/signed?signature=${signature}` };
}

export async function getSignedAttachment(
  context: ServiceContext,
  attachmentId: string,
  signature: string,
): Promise<AttachmentRow> {
  const isValid = await jwtVerify(signature, getSigningKey(context), {
    subject: attachmentId,
    algorithms: ['HS256'],
    currentDate: context.clock.now(),
  }).then(
    () => true,
    () => false,
  );
  const attachment = isValid && (await findAttachment(context, attachmentId));
  if (!attachment) {
    throw new ApiError(
      'not_found',
      { attachmentId },
      { userMessage: 'This link has expired. Open the file again from Sidefoot.' },
    );
  }
  return attachment;
}
