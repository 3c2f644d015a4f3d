from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from app import models
from app.branches.setup_records import create_setup_record, list_setup_records, update_setup_record
from app.dependencies import CoordinatorContext, UserContext
from app.pagination import PageQuery
from app.products.schemas import Product, ProductCreate, ProductPatch
from app.schemas import Page

router = APIRouter(prefix="/products", tags=["products"])


@router.get("")
async def list_products(
    query: Annotated[PageQuery, Query()], context: UserContext
) -> Page[Product]:
    page = await list_setup_records(context, models.Product, query=query)
    return Page[Product].model_validate(page)


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_product(body: ProductCreate, context: CoordinatorContext) -> Product:
    product = await create_setup_record(context, models.Product, body=body)
    await context.session.commit()
    return Product.model_validate(product)


@router.patch("/{record_id}")
async def update_product(
    record_id: UUID, body: ProductPatch, context: CoordinatorContext
) -> Product:
    product = await update_setup_record(context, models.Product, record_id=record_id, patch=body)
    await context.session.commit()
    return Product.model_validate(product)
