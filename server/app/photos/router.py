from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Query, Response, UploadFile, status

from app.dependencies import AppServices, UserContext
from app.mutations.rest import WriteRequest
from app.mutations.schemas import MutationReceipt
from app.photos import service
from app.photos.mutations import CreatePhoto, DeletePhoto, UpdatePhoto
from app.photos.schemas import PhotoCreate, PhotoPatch, PhotoReceipt

router = APIRouter(prefix="/photos", tags=["photos"])


class PhotoUpload(PhotoCreate):
    file: UploadFile


class JpegResponse(Response):
    media_type = "image/jpeg"


async def resolve_work_order_id(
    record_id: UUID,
    context: UserContext,
    work_order_id: Annotated[
        UUID | None,
        Query(alias="workOrderId", description="Needed for a photo that is not uploaded yet."),
    ] = None,
) -> UUID:
    return work_order_id or await service.get_work_order_id(context, photo_id=record_id)


PhotoWorkOrderId = Annotated[UUID, Depends(resolve_work_order_id)]


@router.post("", status_code=status.HTTP_201_CREATED)
async def upload_photo(
    upload: Annotated[PhotoUpload, Form(media_type="multipart/form-data")],
    request: WriteRequest,
    services: AppServices,
) -> PhotoReceipt:
    stored_photo = await service.store_upload(
        request.context, body=upload, file=upload.file.file, media_storage=services.media_storage
    )
    receipt = await request.commit_mutation(
        CreatePhoto, work_order_id=upload.work_order_id, record_id=upload.id, payload=stored_photo
    )
    # A create never overwrites, so an existing photo keeps its own key.
    photo = await service.find_known_photo(request.context, photo_id=upload.id)
    return PhotoReceipt(**dict(receipt), storage_key=(photo or stored_photo).storage_key)


@router.patch("/{record_id}")
async def update_photo(
    record_id: UUID, body: PhotoPatch, work_order_id: PhotoWorkOrderId, request: WriteRequest
) -> MutationReceipt:
    return await request.commit_mutation(
        UpdatePhoto, work_order_id=work_order_id, record_id=record_id, payload=body
    )


@router.delete("/{record_id}")
async def delete_photo(
    record_id: UUID, work_order_id: PhotoWorkOrderId, request: WriteRequest
) -> MutationReceipt:
    return await request.commit_mutation(
        DeletePhoto, work_order_id=work_order_id, record_id=record_id
    )


@router.get("/{record_id}/content", response_class=JpegResponse)
async def get_photo_content(
    record_id: UUID, context: UserContext, services: AppServices
) -> Response:
    photo = await service.get_visible_photo(context, photo_id=record_id)
    return JpegResponse(await services.media_storage.read_file(photo.storage_key))


@router.get("/{record_id}/thumbnail", response_class=JpegResponse)
async def get_photo_thumbnail(
    record_id: UUID, context: UserContext, services: AppServices
) -> Response:
    photo = await service.get_visible_photo(context, photo_id=record_id)
    thumbnail_key = service.get_thumbnail_key(photo.storage_key)
    return JpegResponse(await services.media_storage.read_file(thumbnail_key))
